import { z } from 'zod';
import { parseSizeValue } from '../rules/sizes';
import { SIZE_SCALE_IDS } from '../rules/size-scales';
import { lineOfText } from './common';

export const personFieldsSchema = z.object({
  nickname: lineOfText(30),
  /** Size facet values, such as `kidsShoes:2`. Send them as `size` to narrow a list. */
  sizes: z
    .array(
      lineOfText(80).refine(
        value => parseSizeValue(value).sizeScale !== null,
        'Must name its scale',
      ),
    )
    .min(1)
    .max(20),
});

export const personSchema = personFieldsSchema.extend({ id: z.string() });
export type Person = z.infer<typeof personSchema>;

export const sizeChoicesSchema = z.object({
  scale: z.enum(SIZE_SCALE_IDS),
  sizes: z.array(z.object({ value: z.string(), label: z.string() })),
});
export type SizeChoices = z.infer<typeof sizeChoicesSchema>;
