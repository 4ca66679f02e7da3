import { z } from 'zod';

const dateOptionSchema = z.object({
  date: z.iso.date(),
  time: z.iso.time({ precision: z.TimePrecision.Minute }).optional(),
});

export type DateOption = z.infer<typeof dateOptionSchema>;

/** Returns undefined unless `option` is a date. The rules accept any text, which then shows as such. */
export function parseDateOption(option: string): DateOption | undefined {
  const [date, time] = option.split('T');
  return dateOptionSchema.safeParse({ date, time }).data;
}

export function serializeDateOption({ date, time }: DateOption): string {
  return time === undefined ? date : `${date}T${time}`;
}
