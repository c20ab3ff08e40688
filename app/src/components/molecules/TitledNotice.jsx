import Text from '../atoms/Text';
import Notice from './Notice';

/** A notice that says what is the case in bold, and under it what follows from that. */
const TitledNotice = ({ title, text, ...props }) => (
  <Notice {...props} text={<Text bold>{title}</Text>}>
    <Text variant="small">{text}</Text>
  </Notice>
);

export default TitledNotice;
