import { object } from 'yup';
import { LIMITS } from '../limits.js';
import { ROLES } from '../roles.js';
import {
  choice,
  email,
  flag,
  id,
  name,
  omissible,
  optional,
  password,
  price,
  required,
  text,
} from './fields.js';

const newPassword = () => required(password(LIMITS.passwordMinLength));

export const loginSchema = object({
  email: required(email()),
  password: required(password()),
});

export const inviteTokenSchema = object({ token: required(text(LIMITS.nameLength)) });

export const acceptInviteSchema = inviteTokenSchema.shape({
  password: newPassword(),
  name: optional(name()),
  email: optional(email()),
});

export const changePasswordSchema = object({
  current_password: required(password()),
  password: newPassword(),
});

const userFields = object({
  email: required(email()),
  name: required(name()),
  role: required(choice(ROLES)),
  hourly_rate: optional(price()),
});

export const newUserSchema = userFields.shape({ id: omissible(id()) });

export const userChangeSchema = userFields.partial().shape({ active: omissible(flag()) });
