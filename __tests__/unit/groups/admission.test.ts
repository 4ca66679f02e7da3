import {
  admissionSettingsSchema,
  getAdmissionSettings,
  isApplicationCurrent,
  joinApplicationSchema,
} from '@clubroom/domain';
import { buildGroup } from '../../builders/group';

const group = buildGroup({ rules: ['R1', 'R2'], joinQuestions: ['Q1', 'Q2'] });

it.each([
  [['R1', 'R2'], ['Q1', 'Q2'], true, true],
  [['R1', 'R2'], [], false, true],
  [['R1', 'R2'], ['Q1'], true, false],
  [['R1', 'R2'], ['Q1', 'Q2', 'Q3'], true, false],
  [['R1'], ['Q1', 'Q2'], true, false],
  [[], [], false, false],
])(
  'isApplicationCurrent with rules %j, questions %j and isRequest %s is %s',
  (acceptedRules, questions, isRequest, expected) => {
    const answers = questions.map((question) => ({ question, answer: 'Yes' }));
    expect(isApplicationCurrent(group, { acceptedRules, answers }, isRequest)).toBe(expected);
  },
);

it.each([
  [' \n', 'answer_required'],
  ['😀'.repeat(501), 'too_long'],
  ['😀'.repeat(500), undefined],
])('validates the length of answer %#', (answer, expectedCode) => {
  const { error } = joinApplicationSchema.safeParse({ answers: [{ question: 'Q1', answer }] });
  expect(error?.issues[0].message).toBe(expectedCode);
});

it('rejects a fourth join question', () => {
  const settings = { ...getAdmissionSettings(group, null), joinQuestions: ['1', '2', '3', '4'] };
  expect(admissionSettingsSchema.safeParse(settings).success).toBe(false);
});
