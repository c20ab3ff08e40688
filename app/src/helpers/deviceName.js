export const deviceName = ({ make, model }) => [make, model].filter(Boolean).join(' ');
