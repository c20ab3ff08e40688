import { useTranslation } from 'react-i18next';
import { DEVICE_ICONS } from '../../data/icons';
import Flag from '../atoms/Flag';

const DeviceTypeFlag = ({ device: { type } }) => {
  const { t } = useTranslation();
  return <Flag bold={false} icon={DEVICE_ICONS[type]} label={t(`common.deviceType.${type}`)} />;
};

export default DeviceTypeFlag;
