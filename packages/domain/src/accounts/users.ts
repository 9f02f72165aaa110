import * as z from 'zod';
import { createTextSchema, idSchema, nameSchema } from '../common';
import { districtSchema } from './districts';
import { roles } from './permissions';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

const emailTextSchema = createTextSchema(254).toLowerCase().min(1, 'Enter an e-mail address');
const passwordTextSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
const currentPasswordSchema = passwordTextSchema.min(1, 'Enter your password');
const newPasswordSchema = passwordTextSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(roles),
  districtIds: z.array(z.string()),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const districtMemberSchema = userSchema.pick({ id: true, displayName: true, role: true });
export type DistrictMember = z.infer<typeof districtMemberSchema>;

export const userCreateSchema = z.object({
  email: emailTextSchema.regex(z.regexes.unicodeEmail, 'Enter an address such as name@district.org'),
  displayName: nameSchema,
  role: z.enum(roles, 'Choose a role'),
  districtIds: z.array(idSchema).max(1000),
  password: newPasswordSchema,
  active: z.boolean().optional(),
});
export type UserCreate = z.infer<typeof userCreateSchema>;

export const userUpdateSchema = userCreateSchema.partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const credentialsSchema = z.object({ email: emailTextSchema, password: currentPasswordSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

export const loginResultSchema = z.object({
  token: z.string(),
  user: userSchema,
  districts: z.array(districtSchema),
});
export type LoginResult = z.infer<typeof loginResultSchema>;

export const profileSchema = userSchema.extend({ districts: z.array(districtSchema) });
export type Profile = z.infer<typeof profileSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
