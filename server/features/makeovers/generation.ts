import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { z } from 'zod';
import { makeovers } from '../../db/schema/makeovers';
import { projects } from '../../db/schema/planner';
import { getOnlyRow } from '../../platform/database';
import { resizeToJpeg } from '../../platform/images/encode';
import { createDataMessages } from '../../platform/models/language-model';
import { ModelError } from '../../platform/models/model-error';
import type { JobHandler } from '../jobs';
import {
  buildMaterialList,
  createModelMaterialsSchema,
  loadPriceBook,
  saveMaterialItems,
} from '../materials';
import { readImage } from '../media';
import { checkSafety } from '../safety';
import { buildEditPrompt, buildShoppingListPrompt, makeoverPlanSchema, PLAN_PROMPT } from './prompts';

// Bounds the number of full-size photos in memory when many jobs start together.
const limitResizing = pLimit(2);

/** Plans the changes, then edits the image and lists the materials concurrently from that one plan. */
export const generateMakeover: JobHandler = async (
  { db, files, languageModel, imageModels },
  job,
  signal,
) => {
  const { roomType, wishText, quality, budgetEur } = getOnlyRow(
    await db
      .select({
        roomType: makeovers.roomType,
        wishText: makeovers.wishText,
        quality: makeovers.quality,
        budgetEur: projects.budgetEur,
      })
      .from(makeovers)
      .leftJoin(projects, eq(projects.id, makeovers.projectId))
      .where(eq(makeovers.id, job.id)),
  );
  const imageModel = imageModels[quality];
  const photo = await limitResizing(async () =>
    resizeToJpeg(await readImage(files, job.sourceMediaId, 'full'), imageModel.inputSize, 'cover'),
  );

  const [plan, priceBook] = await Promise.all([
    languageModel.requestCompletion({
      schemaName: 'makeover_plan',
      schema: makeoverPlanSchema,
      messages: createDataMessages(PLAN_PROMPT, { roomType, wish: wishText, budgetEur }, photo),
      maxTokens: 1500,
      signal,
    }),
    loadPriceBook(db),
  ]);
  if (plan.verdict === 'refused') throw new ModelError('refused_content', 'verdict is "refused"');
  if (plan.verdict === 'no_room') throw new ModelError('no_room', 'verdict is "no_room"');

  async function listAndCheckMaterials() {
    const { materials } = await languageModel.requestCompletion({
      schemaName: 'makeover_materials',
      schema: z.object({ materials: createModelMaterialsSchema(priceBook) }),
      messages: createDataMessages(buildShoppingListPrompt(priceBook), {
        roomType,
        changes: plan.changes,
        budgetEur,
      }),
      maxTokens: 3000,
      signal,
    });
    const safety = await checkSafety(db, {
      userText: wishText,
      modelTexts: [...plan.changes, ...materials.map(({ name }) => name)],
      modelTopics: plan.safetyTopics,
    });
    return { materials, ...safety };
  }
  const [resultImage, { materials, safetyWarnings, asbestosNote }] = await Promise.all([
    imageModel.editImage(photo, buildEditPrompt(plan), signal),
    listAndCheckMaterials(),
  ]);

  return {
    resultImage,
    safetyWarnings,
    async saveDetails(tx) {
      await saveMaterialItems(tx, job.id, buildMaterialList(materials, priceBook, roomType));
      await tx.update(makeovers).set({ asbestosNote }).where(eq(makeovers.id, job.id));
    },
  };
};
