import { attempt } from '../../utils/Problem';
import { asStorageWriter } from '../session/storedSession';

/** Stores what has changed in the cache, and gives whether the device had room for it. */
export const saveCache =
  () =>
  async (dispatch, getState, { cacheStorage }) => {
    const save = asStorageWriter((owner) => cacheStorage.save(owner, getState().cache));
    return !(await attempt(dispatch(save))).error;
  };
