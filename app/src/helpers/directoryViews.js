/** The two views that every directory has, whose values are the records' `active`. */
export const activeViews = (t, value, onChange) => ({
  value,
  onChange,
  options: [
    { value: true, label: t('common.activation.active') },
    { value: false, label: t('common.activation.inactive') },
  ],
});

export const noneDeactivated = (t) => ({
  icon: 'archive-outline',
  title: t('common.activation.none'),
  text: t('common.activation.noneHint'),
});
