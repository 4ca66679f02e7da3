import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';
import { createLineSchema, createTextSchema } from '../text';
import type { Group } from './group';

export const MAX_GROUP_RULE_COUNT = 10;
export const MAX_GROUP_RULE_LENGTH = 300;
export const MAX_JOIN_QUESTION_COUNT = 3;
export const MAX_JOIN_QUESTION_LENGTH = 150;
export const MAX_JOIN_ANSWER_LENGTH = 500;
export const MAX_DECLINE_REASON_LENGTH = 200;

/** A document of its own, because non-members can read the group's. */
export const groupWelcomeSchema = z.object({ text: z.string() });
export type GroupWelcome = z.infer<typeof groupWelcomeSchema>;

/** Drops blank lines. */
function createLineListSchema(maxCount: number, maxLength: number): z.ZodType<string[], string[]> {
  return z.array(createLineSchema(maxLength)).max(maxCount).overwrite(compact);
}

export const admissionSettingsSchema = z.object({
  rules: createLineListSchema(MAX_GROUP_RULE_COUNT, MAX_GROUP_RULE_LENGTH),
  joinQuestions: createLineListSchema(MAX_JOIN_QUESTION_COUNT, MAX_JOIN_QUESTION_LENGTH),
  welcomeText: createTextSchema(),
  isEarlierChatHidden: z.boolean(),
});

const joinAnswerSchema = z.object({
  question: createTextSchema(MAX_JOIN_QUESTION_LENGTH),
  answer: createTextSchema(MAX_JOIN_ANSWER_LENGTH).min(1, 'answer_required'),
});

/** Repeats the rules and questions that the member saw, so that the server detects a later edit. */
export const joinApplicationSchema = z.object({
  acceptedRules: z
    .array(createTextSchema(MAX_GROUP_RULE_LENGTH))
    .max(MAX_GROUP_RULE_COUNT)
    .default([]),
  answers: z.array(joinAnswerSchema).max(MAX_JOIN_QUESTION_COUNT).default([]),
  requestNote: createTextSchema().nullish(),
});

export const requestDeclineSchema = z.object({
  declineReason: createLineSchema(MAX_DECLINE_REASON_LENGTH).nullish(),
});

export type AdmissionSettings = z.infer<typeof admissionSettingsSchema>;
export type RequestDecline = z.infer<typeof requestDeclineSchema>;
export type JoinApplication = z.infer<typeof joinApplicationSchema>;

export function getAdmissionSettings(
  { rules, joinQuestions, isEarlierChatHidden = false }: Group,
  welcome: GroupWelcome | null,
): AdmissionSettings {
  return { rules, joinQuestions, isEarlierChatHidden, welcomeText: welcome?.text ?? '' };
}

/** Returns true if the application has the group's rules and, if `isRequest`, its questions. */
export function isApplicationCurrent(
  { rules, joinQuestions }: Group,
  { acceptedRules, answers }: JoinApplication,
  isRequest: boolean,
): boolean {
  const answeredQuestions = answers.map(({ question }) => question);
  return isEqual(acceptedRules, rules) && (!isRequest || isEqual(answeredQuestions, joinQuestions));
}
