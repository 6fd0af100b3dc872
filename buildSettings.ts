/** What a business sets before it builds the app for its staff. Either may stay empty. */
export const buildSettings = {
  /** Sign-in starts with this address, until another has been used. */
  serverAddress: '',
  /** Sign-in and Settings show this, such as `IT desk, extension 204`. */
  supportContact: '',
};
