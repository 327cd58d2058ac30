import { calculateTotal, TYPICAL_ROOM_SIZES } from '@renolark/contract';
import { eq } from 'drizzle-orm';
import { analyses } from '../../db/schema/analyses';
import { resizeToJpeg } from '../../platform/images/encode';
import { createDataMessages } from '../../platform/models/language-model';
import { ModelError } from '../../platform/models/model-error';
import { convertToPlainText } from '../../platform/models/plain-text';
import type { JobHandler } from '../jobs';
import {
  buildMaterialList,
  createModelMaterialsSchema,
  listMaterialItems,
  loadPriceBook,
  saveMaterialItems,
} from '../materials';
import { readImage } from '../media';
import { checkSafety } from '../safety';
import { extractPalette } from './palette';
import { buildAnalysisPrompt, findingsSchema } from './prompt';

const MODEL_IMAGE_BOUNDS = { width: 1280, height: 1280 };

function sumCosts(costsEur: (number | null)[]): number {
  return calculateTotal(costsEur.map((priceEur) => ({ quantity: 1, priceEur }))).totalEur;
}

/** Asks the model for the materials, and measures the colours while it answers. */
export const generateAnalysis: JobHandler = async ({ db, files, languageModel }, job, signal) => {
  const [screenshot, priceBook] = await Promise.all([
    readImage(files, job.sourceMediaId, 'full').then((image) =>
      resizeToJpeg(image, MODEL_IMAGE_BOUNDS, 'inside'),
    ),
    loadPriceBook(db),
  ]);
  const [findings, colors] = await Promise.all([
    languageModel.requestCompletion({
      schemaName: 'analysis',
      schema: findingsSchema.extend({ materials: createModelMaterialsSchema(priceBook) }),
      messages: createDataMessages(buildAnalysisPrompt(priceBook), {}, screenshot),
      maxTokens: 3500,
      signal,
    }),
    extractPalette(screenshot),
  ]);
  const { verdict, roomType, materials } = findings;
  if (verdict === 'refused') throw new ModelError('refused_content', 'verdict is "refused"');
  if (verdict === 'no_room') throw new ModelError('no_room', 'verdict is "no_room"');
  if (materials.length === 0) throw new ModelError('model_error', 'materials is empty');

  const title = convertToPlainText(findings.title);
  const description = convertToPlainText(findings.description);
  const { safetyWarnings, asbestosNote } = await checkSafety(db, {
    modelTexts: [title, description, ...materials.map(({ name }) => name)],
    modelTopics: findings.safetyTopics,
  });

  return {
    safetyWarnings,
    async saveDetails(tx) {
      await saveMaterialItems(tx, job.id, buildMaterialList(materials, priceBook, roomType));
      const items = await listMaterialItems(tx, job.id, { roomType, roomSize: TYPICAL_ROOM_SIZES[roomType] });
      const costMinEur = sumCosts(items.map((item) => item.costMinEur));
      const costMaxEur = sumCosts(items.map((item) => item.costMaxEur));
      await tx
        .update(analyses)
        .set({ title, description, roomType, colors, costMinEur, costMaxEur, asbestosNote })
        .where(eq(analyses.id, job.id));
    },
  };
};
