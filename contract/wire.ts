import { z } from 'zod';
import { LIMITS } from './limits';
import { INVITED_ROLES, ROLES } from './roles';
import { idSchema, rowSchemaWith } from './rows';

/** Sent with every call. A server that has moved on answers 426, so an old app never erases fields it does not know. */
export const FORMAT_HEADER = { name: 'Brimlog-Format', value: '1' } as const;

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));
export const displayNameSchema = z
  .string()
  .trim()
  .max(LIMITS.displayName)
  .regex(/^\P{Cc}*$/u);
export const backupNameSchema = z.string().regex(/^[\w-]{1,64}$/);

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeReceiptSchema = z.object({ requestId: idSchema });
export const verificationSchema = z.object({
  requestId: idSchema,
  code: z.string().max(100),
  displayName: displayNameSchema.optional(),
});

export const sessionSchema = z.object({
  token: z.string(),
  account: z.object({ id: idSchema, email: z.string(), displayName: z.string() }),
});

export const pushSchema = z.object({
  vehicleId: idSchema,
  /** The device holds the vehicle as its own, so the server makes it if it is new. */
  owned: z.boolean(),
  /** Each is checked by itself, so that one bad row blocks no other. */
  rows: z.array(z.looseObject({ id: idSchema, byRestore: z.boolean().optional() })).max(LIMITS.pushRows),
});

const servedRowSchema = rowSchemaWith({ revision: z.int() });
const refusedSchema = z.enum(['invalid', 'notOwner', 'vehicleDeleted']);

export const pushResponseSchema = z.object({
  serverTime: z.int(),
  results: z.array(
    z.union([z.object({ id: idSchema, row: servedRowSchema }), z.object({ id: idSchema, refused: refusedSchema })]),
  ),
});

export const inviteSchema = z.object({ vehicleId: idSchema, email: emailSchema, role: z.enum(INVITED_ROLES) });

const participantSchema = z.object({
  id: idSchema,
  /** Null, like the name is empty, until they have accepted. */
  accountId: idSchema.nullable(),
  displayName: z.string(),
  /** Only the owner is told addresses. */
  email: z.string().nullable(),
  role: z.enum(['owner', ...INVITED_ROLES]),
  status: z.enum(['invited', 'accepted', 'removed']),
});

const invitationSchema = z.object({
  vehicleId: idSchema,
  vehicleName: z.string(),
  ownerName: z.string(),
  role: z.enum(INVITED_ROLES),
});

export const pullResponseSchema = z.object({
  serverTime: z.int(),
  /** Always all of the account's vehicles, whichever were asked for. */
  vehicles: z.array(
    z.object({ id: idSchema, role: z.enum(ROLES), revision: z.int(), participants: z.array(participantSchema) }),
  ),
  invitations: z.array(invitationSchema),
  rows: z.array(servedRowSchema),
});

/** How much of a vehicle a device has downloaded. */
export interface Cursor {
  vehicleId: string;
  revision: number;
}

export function sinceParameter(cursors: Cursor[]): string {
  return cursors.map(({ vehicleId, revision }) => `${vehicleId}:${revision}`).join();
}

function readCursor(text: string): Cursor {
  const [vehicleId = '', revision] = text.split(':');
  return { vehicleId, revision: Number(revision) };
}

export const sinceSchema = z
  .string()
  .default('')
  .transform((since) => since.split(',').filter(Boolean).map(readCursor))
  .pipe(z.array(z.object({ vehicleId: idSchema, revision: z.int32() })).max(LIMITS.pullVehicles));

export type Verification = z.infer<typeof verificationSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Account = Session['account'];
export type Invite = z.infer<typeof inviteSchema>;
export type Participant = z.infer<typeof participantSchema>;
export type Invitation = z.infer<typeof invitationSchema>;
export type Push = z.infer<typeof pushSchema>;
export type ServedRow = z.infer<typeof servedRowSchema>;
export type RefusedReason = z.infer<typeof refusedSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PushResult = PushResponse['results'][number];
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type ListedVehicle = PullResponse['vehicles'][number];
