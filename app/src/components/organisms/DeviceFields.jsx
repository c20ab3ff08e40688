import { useTranslation } from 'react-i18next';
import { DEVICE_TYPES } from '../../../../domain/devices.js';
import { DEVICE_ICONS } from '../../data/icons';
import FieldRow from '../molecules/FieldRow';
import FormChoice from '../molecules/form/FormChoice';
import FormDate from '../molecules/form/FormDate';
import FormText from '../molecules/form/FormText';

export const BLANK_DEVICE = {
  type: DEVICE_TYPES[0],
  make: '',
  model: '',
  serial: '',
  install_date: '',
  warranty_end: '',
  site_address: '',
  access_note: '',
};

/** A device's inputs, to stand inside a Form. */
const DeviceFields = () => {
  const { t } = useTranslation();
  const field = (name) => ({ name, label: t(`common.device.${name}`) });
  const types = DEVICE_TYPES.map((type) => ({
    value: type,
    label: t(`common.deviceType.${type}`),
    icon: DEVICE_ICONS[type],
  }));
  return (
    <>
      <FormChoice {...field('type')} options={types} />
      <FieldRow>
        <FormText {...field('make')} autoCapitalize="words" autoCorrect={false} />
        <FormText {...field('model')} autoCorrect={false} />
      </FieldRow>
      <FormText {...field('serial')} autoCapitalize="characters" autoCorrect={false} />
      <FieldRow>
        <FormDate {...field('install_date')} clearable />
        <FormDate {...field('warranty_end')} clearable />
      </FieldRow>
      <FormText {...field('site_address')} hint={t('common.device.siteHint')} multiline />
      <FormText {...field('access_note')} hint={t('common.device.accessHint')} multiline />
    </>
  );
};

export default DeviceFields;
