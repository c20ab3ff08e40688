import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../../../domain/orderStatus.js';
import { lineAmount } from '../../../../../../domain/totals.js';
import { isUnusualDistance } from '../../../../../../domain/travel.js';
import Button from '../../../../components/atoms/Button';
import AddTile from '../../../../components/molecules/AddTile';
import LineDialog from '../../../../components/organisms/LineDialog';
import { useFormat } from '../../../../context/formatContext';
import { withUnit } from '../../../../helpers/lineText';
import { unwrap } from '../../../../helpers/unwrap';
import useSession from '../../../../hooks/useSession';
import { useFromOrder, useOrderContext } from '../orderContext';
import TabBody from './TabBody';
import OrderLines from './OrderLines';
import { offerUndo } from './undoToast';

const TravelTab = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const rate = useSession().company?.km_rate ?? '0';
  const { order, addLine } = useOrderContext();
  const trips = useFromOrder(({ travel }) => travel);
  const [isTyping, setTyping] = useState(false);
  const distance = (km) => withUnit(km, 'km', format);
  const lastKm = order.last_km;

  const addTrip = (km) =>
    offerUndo(addLine('travel', null, km), t('work.lines.added', { name: distance(km) }));

  const doubtAbout = (km) =>
    isUnusualDistance(km, lastKm) && {
      title: t('work.travel.unusual', { distance: distance(km) }),
      text: lastKm
        ? t('work.travel.unusualSinceLast', { distance: distance(lastKm) })
        : t('work.travel.unusualFirstVisit'),
      confirmLabel: t('work.travel.keepUnusual', { distance: distance(km) }),
    };

  return (
    <TabBody>
      {isOpen(order) && lastKm && (
        <AddTile
          title={t('work.travel.asLastVisit', { distance: distance(lastKm) })}
          detail={format.money(lineAmount(lastKm, rate))}
          count={trips.filter((trip) => trip.km === lastKm).length}
          onPress={() => addTrip(lastKm)}
        />
      )}
      {isOpen(order) && (
        <Button
          kind="outlined"
          icon="map-marker-distance"
          label={t('work.travel.newTrip')}
          onPress={() => setTyping(true)}
        />
      )}
      {isTyping && (
        <LineDialog
          kind="travel"
          line={{ km: '', rate }}
          saveLabel={t('work.travel.add')}
          doubtAbout={doubtAbout}
          onSave={(km) => unwrap(addTrip(km))}
          onClose={() => setTyping(false)}
        />
      )}
      <OrderLines kind="travel" readOnly={!isOpen(order)} doubtAbout={doubtAbout} />
    </TabBody>
  );
};

export default TravelTab;
