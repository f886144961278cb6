import { inviteMemberSchema, parseInput, updateMemberSchema } from '@vakta/core';
import { Router } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { listMemberships } from '../../models/accounts/memberships';
import { inviteMember } from '../../services/members/inviteMember';
import { removeMember } from '../../services/members/removeMember';
import { updateMember } from '../../services/members/updateMember';
import { getIdParameter } from '../pathParameters';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

const MEMBERS_PATH = `${SYSTEM_PATH}/members`;

export const createMemberRouter: RouterFactory = (context) =>
  Router()
    .get(MEMBERS_PATH, async (request, response) => {
      const { systemId } = await requirePermission(context, request, 'manageMembers');
      const now = new Date(context.clock.now());
      response.json({ items: await listMemberships(context.pool, systemId, now) });
    })
    .post(MEMBERS_PATH, async (request, response) => {
      const requester = await requirePermission(context, request, 'manageMembers');
      const input = parseInput(inviteMemberSchema, request.body);
      response.json(await inviteMember(context, requester, input));
    })
    .patch(`${MEMBERS_PATH}/:membershipId`, async (request, response) => {
      const requester = await requirePermission(context, request, 'manageMembers');
      const membershipId = getIdParameter(request, 'membershipId');
      const input = parseInput(updateMemberSchema, request.body);
      response.json(await updateMember(context, requester, membershipId, input));
    })
    .delete(`${MEMBERS_PATH}/:membershipId`, async (request, response) => {
      // The permission depends on whose membership it is, so removeMember checks it.
      const requester = await requirePermission(context, request, 'view');
      await removeMember(context, requester, getIdParameter(request, 'membershipId'));
      response.status(204).end();
    });
