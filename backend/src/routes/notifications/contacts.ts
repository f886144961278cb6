import { parseContactList } from '@vakta/core';
import { Router } from 'express';
import { requirePermission } from '../../middleware/authorization';
import { listContacts } from '../../models/notifications/contacts';
import { queueContactTest, saveContacts } from '../../services/notifications/contacts';
import { getIdParameter } from '../pathParameters';
import { SYSTEM_PATH, type RouterFactory } from '../routerFactory';

const CONTACTS_PATH = `${SYSTEM_PATH}/contacts`;

export const createContactRouter: RouterFactory = (context) =>
  Router()
    .get(CONTACTS_PATH, async (request, response) => {
      const { systemId } = await requirePermission(context, request, 'manageSettings');
      response.json({ items: await listContacts(context.pool, systemId) });
    })
    .put(CONTACTS_PATH, async (request, response) => {
      const requester = await requirePermission(context, request, 'manageSettings');
      const contacts = parseContactList(request.body);
      response.json({ items: await saveContacts(context, requester, contacts) });
    })
    .post(`${CONTACTS_PATH}/:contactId/test`, async (request, response) => {
      const requester = await requirePermission(context, request, 'manageSettings');
      await queueContactTest(context, requester, getIdParameter(request, 'contactId'));
      response.status(202).end();
    });
