import { toSiteTime } from '@vakta/core';
import { createVerifiedUser, jumpClock } from '../support/scenarios/accountFixtures';
import {
  confirmAction,
  expect,
  expectText,
  fillFields,
  inspectScreen,
  openTab,
  pressButton,
  test,
} from './support';

async function openMembers(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /Members/);
}

const getMemberRow = (page, hasText) => page.getByTestId('member-row').filter({ hasText });

test('acceptance check 6: an invited phone number accepts and can arm, and history shows it', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const invitee = await createVerifiedUser(server);
  const ownerPage = await openApp({ scenario });
  await openMembers(ownerPage);
  await pressButton(ownerPage, 'Invite someone');
  await fillFields(ownerPage, { 'Email or phone number': invitee.phone.replace('+4670', '070 ') });
  await ownerPage.getByRole('radio', { name: 'Arm only' }).click();
  await inspectScreen(ownerPage, 'invite-member');
  await pressButton(ownerPage, 'Send invitation');
  await expectText(ownerPage, '5 of 20');
  await inspectScreen(ownerPage, 'members');

  const inviteePage = await openApp({ member: invitee });
  await expectText(inviteePage, 'Invitation from Anna');
  await inspectScreen(inviteePage, 'invitation');
  await pressButton(inviteePage, 'Accept');
  await expect(getMemberRow(ownerPage, 'Sara')).toContainText('Arm only');
  await inviteePage.getByTestId('system-card').click();
  await inviteePage.getByRole('radio', { name: 'Home arm' }).click();
  await expect(inviteePage.getByTestId('arm-state')).toHaveText('Armed home');

  await pressButton(ownerPage, 'Back');
  await openTab(ownerPage, 'History');
  await expectText(ownerPage, /Sara (accepted|joined)/);
});

test('time-limited access shows its end date to both sides and ends by itself', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario({ startSimulator: false });
  const endTime = toSiteTime(server.clock.now(), 'Europe/Stockholm')
    .add(1, 'month')
    .date(2)
    .endOf('day');
  const ownerPage = await openApp({ scenario });
  await openMembers(ownerPage);
  await getMemberRow(ownerPage, 'Maja').click();
  await ownerPage.getByRole('switch', { name: 'End date' }).click();
  await pressButton(ownerPage, /^Month:/);
  await ownerPage.getByRole('radio', { name: endTime.format('MMM YYYY') }).click();
  await pressButton(ownerPage, /^Day:/);
  await ownerPage.getByRole('radio', { name: '2', exact: true }).click();
  await expectText(ownerPage, `${endTime.format('D MMMM YYYY')} at 23:59`);
  await inspectScreen(ownerPage, 'member-detail');
  await pressButton(ownerPage, 'Save');
  await expect(getMemberRow(ownerPage, 'Maja')).toContainText(
    `until ${endTime.format('D MMM YYYY')}`,
  );

  const guestPage = await openApp({ member: scenario.members.arm });
  await expect(guestPage.getByTestId('system-card')).toContainText(endTime.format('D MMM YYYY'));
  await guestPage.getByTestId('system-card').click();
  await expect(guestPage.getByTestId('arm-state')).toBeVisible();
  await jumpClock(server, (endTime.valueOf() - server.clock.now()) / 1000);
  await expectText(guestPage, 'No systems yet');
  await expect(getMemberRow(ownerPage, 'Maja')).toHaveCount(0);
});

test('the owner changes a role, removes a member, transfers the system and leaves', async ({
  server,
  openApp,
}) => {
  const scenario = await server.createScenario();
  const page = await openApp({ scenario });
  await openMembers(page);
  await getMemberRow(page, 'Maja').click();
  await page.getByRole('radio', { name: 'Viewer' }).click();
  await pressButton(page, 'Save');
  await getMemberRow(page, 'Nils').click();
  await confirmAction(page, 'Remove member');
  await expectText(page, '3 of 20');
  await pressButton(page, 'Back');

  await pressButton(page, 'Transfer ownership');
  await pressButton(page, /Erik/);
  await inspectScreen(page, 'transfer-ownership');
  await pressButton(page.getByRole('dialog'), 'Transfer ownership');
  await confirmAction(page, 'Leave system');
  await expectText(page, 'No systems yet');
  expect((await scenario.clients.admin.get('/members')).body.items).toMatchObject([
    { userName: 'Erik', role: 'owner' },
    { userName: 'Maja', role: 'viewer' },
  ]);
});

test('the owner replaces the panel, then deletes the system', async ({ server, openApp }) => {
  const scenario = await server.createScenario();
  const { serial } = await server.addUnclaimedPanel();
  const page = await openApp({ scenario });
  await openTab(page, 'Settings');
  await pressButton(page, /Replace panel/);
  await fillFields(page, { 'Panel serial': serial.toLowerCase() });
  await inspectScreen(page, 'replace-panel');
  await pressButton(page, 'Use this panel');
  await expectText(page, serial);
  await confirmAction(page, 'Delete system');
  await expectText(page, 'No systems yet');
  expect((await scenario.clients.admin.get('/status')).status).toBe(404);
});
