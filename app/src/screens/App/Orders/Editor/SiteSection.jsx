import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceFields, newCustomerSchema } from '../../../../../../domain/schemas/customers.js';
import { useFormField } from '../../../../components/molecules/form/formContext';
import PickerButton from '../../../../components/molecules/PickerButton';
import Section from '../../../../components/molecules/Section';
import CustomerFields, { BLANK_CUSTOMER } from '../../../../components/organisms/CustomerFields';
import DeviceFields, { BLANK_DEVICE } from '../../../../components/organisms/DeviceFields';
import FormSheet from '../../../../components/organisms/FormSheet';
import { deviceName } from '../../../../helpers/deviceName';
import { soleDevice } from '../../../../helpers/soleDevice';
import { useOrderSite } from '../../../../hooks/useOrderEditor';
import CustomerPicker from './CustomerPicker';
import DeviceFacts from './DeviceFacts';
import DevicePicker from './DevicePicker';

const PHONE_NUMBER = /^[\d\s()+-]+$/;

/** A new customer starts with what was searched for in vain. */
const customerFrom = (query) => ({
  ...BLANK_CUSTOMER,
  [PHONE_NUMBER.test(query) ? 'phone' : 'name']: query,
});

/** Picks or creates the customer and the device. Each step opens the next one that is needed. */
const SiteSection = ({ order, site: { customer, device }, onChange }) => {
  const { t } = useTranslation();
  const { setValues } = useFormikContext();
  const { devices, openOrders, addCustomer, addDevice } = useOrderSite(customer, device);
  const [sheet, setSheet] = useState({});
  const close = () => setSheet({});
  const openDevices = (hasAny) => setSheet({ name: hasAny ? 'devices' : 'newDevice' });

  const choose = (site) => {
    onChange(site);
    setValues((values) => ({
      ...values,
      customer_id: site.customer.id,
      device_id: site.device?.id ?? '',
    }));
    if (site.device) close();
    else openDevices(site.customer.devices.some(({ active }) => active));
  };
  const chooseCustomer = (picked, query) =>
    choose({ customer: picked, device: soleDevice(picked, query) });
  const chooseDevice = (picked) => choose({ customer, device: picked });
  const deviceError = useFormField('device_id').error;

  return (
    <Section title={t('orders.editor.site')} icon="home-account">
      <PickerButton
        label={t('orders.editor.customer')}
        icon="magnify"
        placeholder={t('orders.editor.findCustomer')}
        text={customer?.name}
        detail={customer && [customer.address, customer.phone].filter(Boolean).join('\n')}
        error={useFormField('customer_id').error}
        onPress={() => setSheet({ name: 'customers' })}
      />
      {customer && (
        <PickerButton
          label={t('orders.editor.device')}
          text={device && deviceName(device)}
          detail={
            device &&
            [t(`common.deviceType.${device.type}`), device.serial].filter(Boolean).join(' · ')
          }
          error={deviceError}
          onPress={() => openDevices(devices.loading || devices.items.length > 0)}
        />
      )}
      {device && (
        <DeviceFacts
          device={device}
          date={order?.order_date}
          openOrders={openOrders.filter(({ id }) => id !== order?.id)}
        />
      )}

      {sheet.name === 'customers' && (
        <CustomerPicker
          onPick={chooseCustomer}
          onNew={(query) => setSheet({ name: 'newCustomer', start: customerFrom(query) })}
          onClose={close}
        />
      )}
      {sheet.name === 'newCustomer' && (
        <FormSheet
          title={t('customers.new')}
          submitLabel={t('orders.editor.saveCustomer')}
          schema={newCustomerSchema}
          initialValues={sheet.start}
          onSubmit={async (fields) => chooseCustomer(await addCustomer(fields))}
          onClose={close}
        >
          <CustomerFields />
        </FormSheet>
      )}
      {sheet.name === 'devices' && (
        <DevicePicker
          devices={devices}
          currentId={device?.id}
          onPick={chooseDevice}
          onNew={() => openDevices(false)}
          onClose={close}
        />
      )}
      {sheet.name === 'newDevice' && (
        <FormSheet
          title={t('customers.device.new')}
          submitLabel={t('orders.editor.saveDevice')}
          schema={deviceFields}
          initialValues={BLANK_DEVICE}
          onSubmit={async (fields) => chooseDevice(await addDevice(fields))}
          onClose={close}
        >
          <DeviceFields />
        </FormSheet>
      )}
    </Section>
  );
};

export default SiteSection;
