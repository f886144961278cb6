import type { ScreenRegistry } from '../routeTypes';
import { InviteMemberScreen } from './InviteMemberScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MembersScreen } from './MembersScreen';
import { ReplacePanelScreen } from './ownership/ReplacePanelScreen';
import { TransferOwnershipScreen } from './ownership/TransferOwnershipScreen';

export type MemberRoutes = {
  Members: { systemId: string };
  InviteMember: { systemId: string };
  MemberDetail: { systemId: string; membershipId: string };
  TransferOwnership: { systemId: string };
  ReplacePanel: { systemId: string };
};

export const MEMBER_SCREENS: ScreenRegistry<MemberRoutes> = {
  Members: MembersScreen,
  InviteMember: InviteMemberScreen,
  MemberDetail: MemberDetailScreen,
  TransferOwnership: TransferOwnershipScreen,
  ReplacePanel: ReplacePanelScreen,
};
