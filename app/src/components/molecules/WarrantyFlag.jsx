import { useTranslation } from 'react-i18next';
import { warrantyStatus } from '../../../../domain/devices.js';
import { useFormat } from '../../context/formatContext';
import Flag from '../atoms/Flag';

/** A device's warranty as it stands on `date`, or today. */
const WarrantyFlag = ({ device, date }) => {
  const { t } = useTranslation();
  const format = useFormat();
  if (!device.warranty_end) {
    return <Flag icon="shield-off-outline" bold={false} label={t('common.warranty.none')} />;
  }
  const end = { date: format.date(device.warranty_end) };
  return warrantyStatus(device, date ?? format.today()) === 'active' ? (
    <Flag icon="shield-check" color="success" label={t('common.warranty.until', end)} />
  ) : (
    <Flag icon="shield-off-outline" bold={false} label={t('common.warranty.ended', end)} />
  );
};

export default WarrantyFlag;
