/** The order screen's tabs. The first three are named after the kinds of line. */
export const ORDER_TABS = {
  parts: { icon: 'cog' },
  services: { icon: 'wrench' },
  travel: { icon: 'car' },
  summary: { icon: 'clipboard-text' },
};
