import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isOpen } from '../../../../../../domain/orderStatus.js';
import { lineChangeSchemas } from '../../../../../../domain/schemas/orders.js';
import { lineAmount } from '../../../../../../domain/totals.js';
import { isUnusualDistance } from '../../../../../../domain/travel.js';
import AddTile from '../../../../components/molecules/AddTile';
import ConfirmDialog from '../../../../components/molecules/ConfirmDialog';
import Form from '../../../../components/molecules/form/Form';
import FormSubmit from '../../../../components/molecules/form/FormSubmit';
import ScrollBody from '../../../../components/molecules/ScrollBody';
import Section from '../../../../components/molecules/Section';
import QuantityField from '../../../../components/organisms/QuantityField';
import { useFormat } from '../../../../context/formatContext';
import { withUnit } from '../../../../helpers/lineText';
import { unwrap } from '../../../../helpers/unwrap';
import useSession from '../../../../hooks/useSession';
import { useOrderContext } from '../orderContext';
import OrderNotices from '../OrderNotices';
import OrderLines from './OrderLines';
import { offerUndo } from './undoToast';

const BLANK = { km: '' };

const TravelTab = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const rate = useSession().company?.km_rate ?? '0';
  const { order, addLine } = useOrderContext();
  const [queried, setQueried] = useState(null);
  const distance = (km) => withUnit(km, 'km', format);
  const lastKm = order.last_km;

  const addTrip = (km) =>
    offerUndo(addLine('travel', null, km), t('work.lines.added', { name: distance(km) }));

  const checkDistance = (km, save) =>
    isUnusualDistance(km, lastKm) ? setQueried({ km, save }) : save();

  const submit = ({ km }, form) =>
    checkDistance(km, async () => {
      await unwrap(addTrip(km));
      Keyboard.dismiss();
      form.resetForm();
    });

  return (
    <ScrollBody>
      <OrderNotices />
      {isOpen(order) && lastKm && (
        <AddTile
          title={t('work.travel.asLastVisit', { distance: distance(lastKm) })}
          detail={format.money(lineAmount(lastKm, rate))}
          count={order.travel.filter((trip) => trip.km === lastKm).length}
          onPress={() => addTrip(lastKm)}
        />
      )}
      {isOpen(order) && (
        <Section icon="map-marker-distance" title={t('work.travel.newTrip')}>
          <Form
            schema={lineChangeSchemas.travel}
            initialValues={BLANK}
            onSubmit={submit}
            guard={false}
          >
            <QuantityField kind="travel" unit="km" price={rate} />
            <FormSubmit quiet kind="outlined" icon="plus" label={t('work.travel.add')} />
          </Form>
        </Section>
      )}
      <OrderLines kind="travel" readOnly={!isOpen(order)} checkQuantity={checkDistance} />
      {queried && (
        <ConfirmDialog
          title={t('work.travel.unusual', { distance: distance(queried.km) })}
          text={
            lastKm
              ? t('work.travel.unusualSinceLast', { distance: distance(lastKm) })
              : t('work.travel.unusualFirstVisit')
          }
          confirmLabel={t('work.travel.keepUnusual', { distance: distance(queried.km) })}
          cancelLabel={t('common.back')}
          onConfirm={queried.save}
          onClose={() => setQueried(null)}
        />
      )}
    </ScrollBody>
  );
};

export default TravelTab;
