import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Loaded from '../../../components/molecules/Loaded';
import Notice from '../../../components/molecules/Notice';
import Section from '../../../components/molecules/Section';
import SectionNote from '../../../components/molecules/SectionNote';
import OrderLinks from '../../../components/organisms/OrderLinks';
import { useOpenOrdersOf } from '../../../hooks/useUsers';
import ReassignSheet from '../Orders/ReassignSheet';

/** What a person still has to do. Once they are deactivated, it asks to be handed to someone else. */
const OpenOrders = ({ person, onOpen }) => {
  const { t } = useTranslation();
  const query = useOpenOrdersOf(person.id);
  const [handing, setHanding] = useState(null);
  const orders = query.data?.items ?? [];
  const reassign = { label: t('users.reassignAll'), onPress: () => setHanding(orders) };

  return (
    <>
      {!person.active && orders.length > 0 && (
        <Notice
          kind="danger"
          text={t('users.stranded', { count: orders.length, name: person.name })}
          action={reassign}
        />
      )}
      <Section
        flush
        icon="clipboard-list"
        title={t('users.openOrders')}
        action={person.active && orders.length > 0 && { icon: 'account-switch', ...reassign }}
      >
        <Loaded query={query}>
          {() =>
            orders.length === 0 ? (
              <SectionNote>{t('users.noOpenOrders')}</SectionNote>
            ) : (
              <OrderLinks
                orders={orders}
                detailOf={(order) => order.customer.name}
                onOpen={onOpen}
              />
            )
          }
        </Loaded>
      </Section>
      {handing && <ReassignSheet orders={handing} onClose={() => setHanding(null)} />}
    </>
  );
};

export default OpenOrders;
