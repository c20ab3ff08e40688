// The time alone says enough about something that happened today.
const momentText = (instant, format) =>
  format.instant(instant).startsWith(format.date(format.today()))
    ? format.time(instant)
    : format.instant(instant);

export const lastSyncText = (instant, t, format) =>
  instant ? t('sync.lastSync', { time: momentText(instant, format) }) : t('sync.neverSynced');

const lineText = ({ kind, name, unit, quantity }, t, format) => {
  const amount = format.number(quantity);
  if (kind === 'travel') return t('sync.travelLine', { amount });
  return t(unit ? 'sync.partLine' : 'sync.serviceLine', { name, amount, unit });
};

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

const yesOrNo = (value, t) => t(value ? 'sync.yes' : 'sync.no');

const VALUE_TEXTS = {
  priority: (value, t) => t(`common.priority.${value}`),
  due_date: (value, _, format) => format.date(value),
  is_warranty: yesOrNo,
  parts_allowed: yesOrNo,
};

/** One header field's change. Long texts come without their old value. */
export const changeText = (field, { from, to }, t, format) => {
  const show = (value) => VALUE_TEXTS[field]?.(value, t, format) ?? (value || '—');
  return t(from === undefined ? 'sync.fieldNow' : 'sync.fieldChanged', {
    field: t(`sync.field.${field}`),
    from: from !== undefined && show(from),
    to: show(to),
  });
};
