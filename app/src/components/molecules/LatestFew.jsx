import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../atoms/Button';

/** Calls `children` for the first `count` items, and for the rest once they are asked for. */
const LatestFew = ({ items, count, children }) => {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <>
      {(showsAll ? items : items.slice(0, count)).map(children)}
      {!showsAll && items.length > count && (
        <Button
          kind="text"
          label={t('work.showAll', { total: items.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
};

export default LatestFew;
