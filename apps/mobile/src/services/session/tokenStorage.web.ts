import AsyncStorage from "@react-native-async-storage/async-storage";

const TOKEN_KEY = "cochonnet.sessionToken";

/** A browser has no keychain: the token is in local storage, behind the server's content security policy. */
export const tokenStorage = {
  read: (): Promise<string | null> => AsyncStorage.getItem(TOKEN_KEY),
  write: (token: string): Promise<void> => AsyncStorage.setItem(TOKEN_KEY, token),
  remove: (): Promise<void> => AsyncStorage.removeItem(TOKEN_KEY)
};
