import type { z } from 'zod';
import type { ObjectNamespace } from '../media/mediaUrl';

/** One string for each `{parameter}` of `TTemplate`. */
type PathParameters<TTemplate extends string> =
  TTemplate extends `${string}{${string}}${infer TRest}` ? [string, ...PathParameters<TRest>] : [];

/** The parameters before the document id. */
type ParentParameters<TTemplate extends string> =
  TTemplate extends `${infer TSegment}/${infer TRest}`
    ? [...PathParameters<TSegment>, ...ParentParameters<TRest>]
    : [];

/** `id` stands for the document id. A name that ends in `Ids` holds an array. */
type FieldName<TDocument> = 'id' | (TDocument extends unknown ? keyof TDocument & string : never);

/**
 * - `delete`: deletes the document, its dependents and its uploads.
 * - `removeOnRequest`: soft-deletes the content if the member asked for that.
 * - `keep`: leaves the id, which then reads "Former member".
 * - `custom`: runs the collection's handler in `functions/src/deletion`, which the compiler demands.
 */
type MemberDeletionPolicy = 'delete' | 'removeOnRequest' | 'keep' | 'custom';

interface CollectionOptions<TField extends string> {
  /** The fields that hold a member id, with what the deletion of that member does. */
  memberFields?: Partial<Record<TField, MemberDeletionPolicy>>;
  /** The fields that hold a group id, with what the deletion of that group does. */
  groupFields?: Partial<Record<TField, 'delete' | 'keep'>>;
  /**
   * Maps a parent's collection id to the field that holds the parent's id, or its path if the
   * field's name ends in `Path`. A document is deleted with its parent, like a subcollection.
   */
  parentFields?: Record<string, TField>;
  /** A document is deleted, with its uploads, `durationMs` after its `startField`. */
  retention?: { startField: TField; durationMs: number };
  /**
   * Holds the ids of the members whose devices replicate the document. Its deletion, except by
   * `retention`, is recorded in their accounts' `deletionTimes`.
   */
  replicaOwnerField?: TField;
  /** "Download my data" contains the documents whose `ownerField` holds the member's id. */
  dataExport?: {
    ownerField: TField;
    /** Without it, every field is exported, with links to the member's uploads. */
    fields?: readonly TField[];
    /** Withheld from an account that an admin moved after the document was created. */
    isPrivate?: true;
  };
  uploads?: {
    /** The fields that hold media references, at any depth. */
    fields: readonly TField[];
    /** The only namespace whose references count. Without it, all do. */
    namespace?: ObjectNamespace;
    /** Holds the ids of their uploaders. Without it, the sweep reads the whole collection. */
    uploaderField?: TField | readonly TField[];
    /** Advances at every write, so the sweep skips documents that are older than an upload. */
    updateTimeField?: TField;
  };
}

interface CollectionIdentity {
  id: string;
  /** The collection whose documents contain this one, or null for a root collection. */
  containerId: string | null;
  /** The document path with wildcards, as a trigger takes it. */
  triggerPattern: string;
  schema: z.ZodType;
}

export type CollectionDefinition = CollectionIdentity & CollectionOptions<string>;

interface PathBuilders<TTemplate extends string> {
  getPath: (...parameters: ParentParameters<TTemplate>) => string;
  getDocumentPath: (...parameters: PathParameters<TTemplate>) => string;
}

function createPathBuilder(template: string): (...parameters: string[]) => string {
  const literals = template.split(/\{\w+\}/);
  return (...parameters) =>
    literals.map((literal, index) => literal + (parameters[index] ?? '')).join('');
}

/** Declares the collection whose document paths follow `template`, as in `posts/{postId}`. */
export function defineCollection<
  TTemplate extends string,
  TSchema extends z.ZodType,
  const TOptions extends CollectionOptions<FieldName<z.output<TSchema>>> = object,
>(
  template: TTemplate,
  schema: TSchema,
  options?: TOptions,
): CollectionIdentity & PathBuilders<TTemplate> & TOptions {
  const segments = template.split('/');
  const collectionTemplate = segments.slice(0, -1).join('/');
  return {
    ...(options as TOptions),
    id: segments.at(-2) ?? template,
    containerId: segments.at(-4) ?? null,
    triggerPattern: `${collectionTemplate}/{documentId}`,
    schema,
    getPath: createPathBuilder(collectionTemplate),
    getDocumentPath: createPathBuilder(template),
  };
}
