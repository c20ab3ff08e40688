import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { siteAddress } from '../../../../../../domain/devices.js';
import Icon from '../../../../components/atoms/Icon';
import Text from '../../../../components/atoms/Text';
import Touchable from '../../../../components/atoms/Touchable';
import Fact from '../../../../components/molecules/Fact';
import { DEVICE_ICONS } from '../../../../data/icons';
import { deviceName } from '../../../../helpers/deviceName';
import layoutStyles from '../../../../styles/layoutStyles';
import theme from '../../../../themes/theme';
import { useOrderContext } from '../orderContext';
import JobDetails from './JobDetails';

const JobFacts = () => {
  const { t } = useTranslation();
  const { order } = useOrderContext();
  const { device } = order;
  const warranty = device.warranty_end && t(`common.warranty.${order.warranty_status}`);
  return (
    <View style={styles.facts}>
      <Text bold numberOfLines={3}>
        {order.description}
      </Text>
      <Fact icon="map-marker" text={siteAddress(order)} />
      {Boolean(device.access_note) && <Fact icon="key" text={device.access_note} lines={3} />}
      <Fact
        icon={DEVICE_ICONS[device.type]}
        text={[deviceName(device), warranty].filter(Boolean).join(' · ')}
      />
    </View>
  );
};

/** The job at a glance. Where it `unfolds`, a tap shows everything else about it. */
const JobCard = ({ unfolds }) => {
  const { t } = useTranslation();
  const [isUnfolded, setUnfolded] = useState(false);
  if (!unfolds) {
    return (
      <View style={[layoutStyles.card, styles.card]}>
        <JobFacts />
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-expanded={isUnfolded}
        accessibilityHint={t('work.job.details')}
        onPress={() => setUnfolded(!isUnfolded)}
        style={[layoutStyles.card, styles.card]}
      >
        {isUnfolded ? (
          <Text bold color="primary" style={layoutStyles.fill}>
            {t('work.job.hideDetails')}
          </Text>
        ) : (
          <JobFacts />
        )}
        <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isUnfolded && <JobDetails />}
    </>
  );
};

const { space } = theme;

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    paddingLeft: space.lg,
  },
  facts: { flex: 1, gap: space.xs },
});

export default JobCard;
