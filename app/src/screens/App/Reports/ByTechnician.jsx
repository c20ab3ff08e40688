import { useTranslation } from 'react-i18next';
import Section from '../../../components/molecules/Section';
import SectionNote from '../../../components/molecules/SectionNote';
import FigureTable from '../../../components/organisms/FigureTable';
import { useFormat } from '../../../context/formatContext';

const ByTechnician = ({ people, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = [
    { label: t('reports.orders'), weight: 2.2 },
    { label: t('reports.hours'), weight: 2.4 },
    { label: t('reports.turnover'), weight: 3.8 },
    { label: 'km', weight: 2.4 },
  ];
  const rowOf = (person) => ({
    key: person.id,
    title: person.name,
    detail: person.role !== 'internal' && t(`common.role.${person.role}`),
    texts: [
      format.number(person.orders),
      format.number(person.hours),
      format.money(person.turnover),
      format.number(person.km),
    ],
    onPress: () => onOpen(person),
  });

  return (
    <Section flush icon="account-hard-hat" title={t('reports.byTechnician')}>
      {people.length === 0 ? (
        <SectionNote>{t('reports.noTechnicians')}</SectionNote>
      ) : (
        <FigureTable columns={columns} items={people} rowOf={rowOf} />
      )}
    </Section>
  );
};

export default ByTechnician;
