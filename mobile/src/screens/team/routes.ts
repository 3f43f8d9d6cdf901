import { MemberPropertiesScreen } from './MemberPropertiesScreen';
import { MemberScreen } from './MemberScreen';
import { TeamScreen } from './TeamScreen';

export type TeamRoutes = {
  Team: undefined;
  Member: { memberId: string };
  MemberProperties: { memberId: string };
};

export const teamScreens = {
  Team: TeamScreen,
  Member: MemberScreen,
  MemberProperties: MemberPropertiesScreen,
};
