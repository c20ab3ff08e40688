import { lineName, lineUnit, withUnit } from '../../../helpers/lineText';

// The time alone says enough about something that happened today.
const momentText = (instant, format) =>
  format.instant(instant).startsWith(format.date(format.today()))
    ? format.time(instant)
    : format.instant(instant);

export const lastSyncText = (instant, t, format) =>
  instant ? t('sync.lastSync', { time: momentText(instant, format) }) : t('sync.neverSynced');

const lineText = (line, t, format) =>
  `${lineName(line.kind, line, t)}, ${withUnit(line.quantity, lineUnit(line.kind, line), format)}`;

/** An outbox entry in a few words. */
export const entryTitle = ({ type, details }, t, format) =>
  t(`sync.entry.${type}`, {
    replace: {
      ...details,
      line: details.kind && lineText(details, t, format),
      day: details.date && format.day(details.date),
    },
  });

export const entrySubtitle = ({ orderNumber, queuedAt }, t, format) =>
  [
    orderNumber && t('sync.order', { number: orderNumber }),
    queuedAt && momentText(queuedAt, format),
  ]
    .filter(Boolean)
    .join(' · ');
