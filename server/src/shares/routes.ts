import { Router } from 'express';
import type { PoolClient } from 'pg';
import { HttpError } from '@contract/httpError';
import type { Role } from '@contract/roles';
import { idSchema } from '@contract/rows';
import { hasJoined, requireOwner, requirePaid, requireRoomFor } from '@contract/sharing';
import { type Account, type Invitation, inviteSchema } from '@contract/wire';
import type { ServerParts } from '../app';
import { tierOf } from '../billing/purchases';
import type { Mail } from '../mailer';
import { transaction } from '../postgres';
import { rateLimit } from '../rateLimit';
import { lockVehicle } from '../sync/lock';
import { openInvitation, participantsOf } from './participants';

const INVITATION_LIFE = '7 days';

function invitationMail(to: string, { ownerName, vehicleName, role }: Invitation): Mail {
  return {
    to,
    subject: 'You are invited to a vehicle in Brimlog',
    text: [
      `${ownerName || 'Someone'} has invited you to ${role === 'editor' ? 'help keep' : 'view'} the log of "${vehicleName}".`,
      `To accept, open Brimlog and sign in with this address under Settings, Sync & Sharing. It costs you nothing.`,
      `The invitation lasts ${INVITATION_LIFE}.`,
    ].join('\n\n'),
  };
}

export function shareRoutes(parts: ServerParts): Router {
  const { pool, mailer } = parts;
  const countInvitation = rateLimit(pool, 'invite', 20, 'day');
  const router = Router();

  /** Share changes take the lock that pushes take, so no push can be judged by a role that has just ended. */
  function withVehicleLocked<Result>(
    vehicleId: string,
    account: Account,
    work: (client: PoolClient, role: Role | null) => Promise<Result>,
  ) {
    return transaction(pool, async (client) => work(client, (await lockVehicle(client, vehicleId, account)).role));
  }

  router.post('/shares', async (request, response) => {
    const { vehicleId, email, role } = inviteSchema.parse(request.body);
    const { account } = response.locals;
    const tier = await tierOf(parts, account.id);
    if (!hasJoined(email, await participantsOf(pool, vehicleId))) await countInvitation(account.id);

    await withVehicleLocked(vehicleId, account, async (client, ownRole) => {
      requireOwner(ownRole);
      const participants = await participantsOf(client, vehicleId);
      if (!hasJoined(email, participants)) requirePaid(tier);
      requireRoomFor(email, participants);
      await client.query(
        `INSERT INTO participants (vehicle_id, email, role, status, invited_until)
         VALUES ($1, $2, $3, 'invited', now() + $4::interval)
         ON CONFLICT (vehicle_id, email) DO UPDATE SET role = $3, invited_until = excluded.invited_until,
           status = CASE participants.status WHEN 'accepted' THEN 'accepted' ELSE 'invited' END`,
        [vehicleId, email, role, INVITATION_LIFE],
      );
    });

    const open = await openInvitation(pool, email, vehicleId);
    if (open) await mailer.send(invitationMail(email, open.invitation));
    response.sendStatus(204);
  });

  router.post('/shares/:id/accept', async (request, response) => {
    const vehicleId = idSchema.parse(request.params.id);
    const { account } = response.locals;
    const noInvitation = new HttpError(404, 'There is no open invitation.');
    const open = await openInvitation(pool, account.email, vehicleId);
    if (!open) throw noInvitation;
    requirePaid(await tierOf(parts, open.ownerId));

    const { rowCount } = await withVehicleLocked(vehicleId, account, (client) =>
      client.query(
        `UPDATE participants SET status = 'accepted', account_id = $3 WHERE vehicle_id = $1 AND email = $2 AND status = 'invited'`,
        [vehicleId, account.email, account.id],
      ),
    );
    if (rowCount === 0) throw noInvitation;
    response.sendStatus(204);
  });

  // Declining an invitation is leaving too.
  router.post('/shares/:id/leave', async (request, response) => {
    const vehicleId = idSchema.parse(request.params.id);
    const { account } = response.locals;
    const { rowCount } = await withVehicleLocked(vehicleId, account, (client) =>
      client.query(`UPDATE participants SET status = 'removed' WHERE vehicle_id = $1 AND email = $2`, [
        vehicleId,
        account.email,
      ]),
    );
    if (rowCount === 0) throw new HttpError(404, 'You are not part of that share.');
    response.sendStatus(204);
  });

  router.delete('/shares/:id/participants/:participantId', async (request, response) => {
    const vehicleId = idSchema.parse(request.params.id);
    const participantId = idSchema.parse(request.params.participantId);
    await withVehicleLocked(vehicleId, response.locals.account, async (client, role) => {
      requireOwner(role);
      await client.query(`UPDATE participants SET status = 'removed' WHERE vehicle_id = $1 AND id = $2`, [
        vehicleId,
        participantId,
      ]);
    });
    response.sendStatus(204);
  });

  return router;
}
