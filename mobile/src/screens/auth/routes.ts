import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthRoutes = {
  SignIn: undefined;
  Code: { email: string };
  CompanySetup: { setupToken: string; deactivatedCompanyName: string | null };
  ForemanLink: undefined;
  Pin: { linkToken: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
