import {
  createPageSchema,
  guideSchema,
  ideaSchema,
  ideaSummarySchema,
  type Guide,
  type Idea,
  type IdeaSummary,
} from '@renolark/contract';
import { fetchJson } from './http';

const ideaPageSchema = createPageSchema(ideaSummarySchema);
const guidePageSchema = createPageSchema(guideSchema);

export async function fetchIdeas(): Promise<IdeaSummary[]> {
  return (await fetchJson(ideaPageSchema, { url: '/ideas' })).items;
}

export async function fetchTrendingIdeas(): Promise<IdeaSummary[]> {
  return (await fetchJson(ideaPageSchema, { url: '/ideas/trending' })).items;
}

export function fetchIdea(id: string): Promise<Idea> {
  return fetchJson(ideaSchema, { url: `/ideas/${encodeURIComponent(id)}` });
}

export async function fetchGuides(): Promise<Guide[]> {
  return (await fetchJson(guidePageSchema, { url: '/guides' })).items;
}

export function fetchGuide(id: string): Promise<Guide> {
  return fetchJson(guideSchema, { url: `/guides/${encodeURIComponent(id)}` });
}
