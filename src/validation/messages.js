import { object } from 'yup';

import { countSmsParts, MAX_SMS_PART_COUNT } from '../utils/sms';
import { createEmailRule, createPhoneRule, createTextRule, MAX_LENGTHS } from './rules';

const subjectRule = createTextRule().required('required');
const bodyRule = createTextRule(MAX_LENGTHS.longText).required('required');

export const templateSchema = object({ subject: subjectRule, body: bodyRule });

export const messageSchema = object({
  subject: subjectRule.when('channel', {
    is: 'sms',
    then: (rule) => rule.transform(() => null).notRequired(),
  }),
  body: bodyRule.test(
    'partCount',
    'sms_too_long',
    (body, { parent }) =>
      parent.channel !== 'sms' || !body || countSmsParts(body) <= MAX_SMS_PART_COUNT,
  ),
});

export const pdfEmailSchema = object({
  recipient: createEmailRule().required('required'),
  body: createTextRule(MAX_LENGTHS.longText),
});

/** By the customer field that a channel needs. */
export const contactSchemas = {
  phone: object({ phone: createPhoneRule().required('required') }),
  email: object({ email: createEmailRule().required('required') }),
};
