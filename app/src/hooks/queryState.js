import { isTransient } from '../utils/Problem';

/**
 * A read as a screen wants it. What is `known` stands while the server cannot be reached, and
 * not once it has refused.
 */
export const queryState = ({ error, isError, isUninitialized }, known) => {
  if (error && !isTransient(error)) return { data: undefined, loading: false, error };
  return {
    data: known,
    loading: !isUninitialized && !isError && !known,
    error: isError && !known ? error : null,
  };
};
