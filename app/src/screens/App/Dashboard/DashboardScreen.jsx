import { useTranslation } from 'react-i18next';
import { isManager } from '../../../../../domain/roles.js';
import FieldRow from '../../../components/molecules/FieldRow';
import Loaded from '../../../components/molecules/Loaded';
import Notice from '../../../components/molecules/Notice';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import WorkloadRow from '../../../components/organisms/WorkloadRow';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import useDashboard from '../../../hooks/useDashboard';
import useToday from '../../../hooks/useToday';
import newOrderAction from '../Orders/newOrderAction';
import FigureTiles from './FigureTiles';
import FirstSteps from './FirstSteps';
import OrderPreview from './OrderPreview';

const DashboardScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { figures, waiting, delayed, team } = useDashboard();
  const openList = (filters) => navigation.navigate(ROUTES.Orders, filters);
  const workers = team.filter((person) => !isManager(person) || person.open > 0);

  return (
    <Screen
      wide
      title={t('common.screens.Dashboard')}
      subtitle={format.day(today)}
      onRefresh={figures.refresh}
      mainAction={newOrderAction(navigation, t)}
    >
      <Loaded query={figures}>
        {(data) => (
          <>
            {!data.has_orders && <FirstSteps />}
            {data.attention > 0 && (
              <Notice
                kind="warning"
                text={t('dashboard.waitingCount', { count: data.attention })}
                action={{
                  label: t('dashboard.review'),
                  onPress: () => openList({ view: 'attention' }),
                }}
              />
            )}
            <FigureTiles figures={data} onOpen={(view) => openList({ view })} />
            <FieldRow minWidth={300} gap="lg">
              {data.attention > 0 && (
                <OrderPreview
                  view="attention"
                  title={t('orders.view.attention')}
                  icon="hand-back-right"
                  count={data.attention}
                  orders={waiting}
                />
              )}
              {data.delayed > 0 && (
                <OrderPreview
                  view="delayed"
                  title={t('orders.view.delayed')}
                  icon="clock-alert"
                  count={data.delayed}
                  orders={delayed}
                />
              )}
              {workers.length > 0 && (
                <Section flush title={t('dashboard.team')} icon="account-group">
                  {workers.map((person) => (
                    <WorkloadRow
                      key={person.id}
                      person={person}
                      date={today}
                      onPress={() => openList({ view: 'active', assignee: person.id })}
                    />
                  ))}
                </Section>
              )}
            </FieldRow>
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default DashboardScreen;
