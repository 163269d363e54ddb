import { z } from 'zod';
import {
  nicknameSchema,
  passwordSchema,
  typedPasswordSchema,
  typedUsernameSchema,
  usernameSchema,
} from './fields';

/** Header that carries the random install id, with `POST /members` only. */
export const INSTALL_ID_HEADER = 'x-install-id';

export const signUpHeadersSchema = z.looseObject({ [INSTALL_ID_HEADER]: z.guid().toLowerCase() });

export const memberParamsSchema = z.object({ memberId: z.guid().toLowerCase() });

export const signUpRequestSchema = z.strictObject({
  username: usernameSchema,
  nickname: nicknameSchema,
  password: passwordSchema,
});

export const signInRequestSchema = z.strictObject({
  username: typedUsernameSchema,
  password: typedPasswordSchema,
});

/** What other members see of a member. The username is never shown to them. */
export const publicMemberSchema = z.object({ id: z.guid(), nickname: z.string() });

export const memberSchema = publicMemberSchema.extend({ username: z.string(), createdAt: z.iso.datetime() });

export const sessionSchema = z.object({ token: z.string(), member: memberSchema });

/** Birds are ordered by `firstApprovedAt`, then by scientific name. */
export const publicGardenSchema = z.object({
  member: publicMemberSchema,
  birds: z.array(z.object({ scientificName: z.string(), firstApprovedAt: z.iso.datetime() })),
});

export const blockSchema = z.object({ member: publicMemberSchema, createdAt: z.iso.datetime() });

/** Blocks are ordered newest first. */
export const blockListSchema = z.object({ blocks: z.array(blockSchema) });

export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type PublicMember = z.infer<typeof publicMemberSchema>;
export type Member = z.infer<typeof memberSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type PublicGarden = z.infer<typeof publicGardenSchema>;
export type Block = z.infer<typeof blockSchema>;
export type BlockList = z.infer<typeof blockListSchema>;
