import { lineName, withUnit } from './lineText';

const FIELD_VALUES = {
  priority: (value, { t }) => t(`common.priority.${value}`),
  due_date: (value, { format }) => format.date(value),
  assignee: (value, { t }) => value ?? t('common.unassigned'),
};

/** One changed field of an order, given as an entry of an event's `details`. */
export const changeText = ([field, { from, to }], words) => {
  const { t } = words;
  if (typeof to === 'boolean') return t(`work.timeline.fields.${field}_${to ? 'on' : 'off'}`);
  const show = (value) => FIELD_VALUES[field]?.(value, words) ?? value;
  return t(`work.timeline.fields.${field}`, { from: show(from), to: show(to) });
};

const lineText = (action, details, { t, format }) =>
  t(`work.timeline.${action === 'line_changed' && !details.from ? 'line_set' : action}`, {
    name: lineName(details.kind, details, t),
    quantity: withUnit(details.qty, details.unit, format),
    from: details.from && format.number(details.from),
  });

const ICONS = {
  created: 'file-plus',
  started: 'play',
  held: 'pause',
  resumed: 'play',
  cancelled: 'cancel',
  line_added: 'plus',
  line_cancelled: 'minus',
  kept_aside: 'tray-arrow-down',
  signed: 'draw',
  stock_refused: 'package-variant-remove',
  completed: 'check',
  reviewed: 'eye-check',
};

const eventText = ({ kind, details }, words) => {
  const { t } = words;
  if (kind === 'changed') {
    return Object.entries(details)
      .map((change) => changeText(change, words))
      .join('\n');
  }
  if (kind === 'created' && details.assignee)
    return t('work.timeline.createdFor', { replace: details });
  if (kind === 'kept_aside') return lineText(details.action, details, words);
  if (kind.startsWith('line_')) return lineText(kind, details, words);
  return t(`work.timeline.${kind}`, { replace: details });
};

/** A timeline entry as its `icon`, its `text`, and `warnings` for what a manager should look at. */
export const describeEvent = (event, words) => ({
  icon: ICONS[event.kind] ?? 'pencil',
  text: eventText(event, words),
  warnings: [
    event.kind === 'kept_aside' && 'keptAside',
    event.details?.late && 'late',
    event.details?.older_price && 'olderPrice',
  ]
    .filter(Boolean)
    .map((key) => words.t(`work.timeline.warnings.${key}`)),
});
