import { parse } from 'protobufjs';

interface StructuredQuery {
  from: { collectionId?: string }[];
}

interface DocumentMessage {
  name: string;
  updateTime?: string;
}

interface DocumentRemoval {
  document: string;
  removedTargetIds?: number[];
}

/** Names documents, or holds a query. */
export interface ReadRequest {
  documents?: string[];
  structuredQuery?: StructuredQuery;
}

/** The fields of all request types that the proxy reads, in their JSON form. */
export interface RequestMessage extends ReadRequest {
  database?: string;
  addTarget?: { targetId?: number; query?: ReadRequest; documents?: ReadRequest };
  removeTarget?: number;
  structuredAggregationQuery?: ReadRequest;
  writes?: { update?: DocumentMessage; delete?: string }[];
}

/** The fields of all response types that the proxy reads, in their JSON form. */
export interface ResponseMessage {
  targetChange?: { targetChangeType?: string; targetIds?: number[] };
  documentChange?: { document: DocumentMessage; targetIds?: number[]; removedTargetIds?: number[] };
  documentDelete?: DocumentRemoval;
  documentRemove?: DocumentRemoval;
  document?: DocumentMessage;
  result?: { aggregateFields: Record<string, { integerValue?: string }> };
}

/** The part of google/firestore/v1/firestore.proto that the proxy reads and writes. */
export const { root: messageTypes } = parse(`
  syntax = "proto3";
  message Document { string name = 1; bytes update_time = 4; }
  message Write { Document update = 1; string delete = 2; }
  message WriteRequest { repeated Write writes = 3; }
  message CommitRequest { repeated Write writes = 2; }
  message BatchWriteRequest { repeated Write writes = 2; }

  message CollectionSelector { string collection_id = 2; }
  message FieldReference { string field_path = 2; }
  message FieldClause { FieldReference field = 1; }
  message CompositeFilter { repeated Filter filters = 2; }
  message UnaryFilter { FieldReference field = 2; }
  message Filter { CompositeFilter composite_filter = 1; FieldClause field_filter = 2; UnaryFilter unary_filter = 3; }
  message StructuredQuery { repeated CollectionSelector from = 2; Filter where = 3; repeated FieldClause order_by = 4; }
  message RunQueryRequest { StructuredQuery structured_query = 2; }
  message RunQueryResponse { Document document = 1; }
  message BatchGetDocumentsRequest { repeated string documents = 2; }

  message AggregationQuery { StructuredQuery structured_query = 1; }
  message RunAggregationQueryRequest { AggregationQuery structured_aggregation_query = 2; }
  message Value { int64 integer_value = 2; }
  message AggregationResult { map<string, Value> aggregate_fields = 2; }
  message RunAggregationQueryResponse { AggregationResult result = 1; }

  message Target { RunQueryRequest query = 2; BatchGetDocumentsRequest documents = 3; int32 target_id = 5; }
  message ListenRequest { string database = 1; Target add_target = 2; int32 remove_target = 3; }
  enum TargetChangeType { NO_CHANGE = 0; ADD = 1; REMOVE = 2; CURRENT = 3; RESET = 4; }
  message TargetChange { TargetChangeType target_change_type = 1; repeated int32 target_ids = 2; }
  message DocumentChange { Document document = 1; repeated int32 target_ids = 5; repeated int32 removed_target_ids = 6; }
  message DocumentDelete { string document = 1; repeated int32 removed_target_ids = 6; }
  message DocumentRemove { string document = 1; repeated int32 removed_target_ids = 2; }
  message ListenResponse {
    TargetChange target_change = 2;
    DocumentChange document_change = 3;
    DocumentDelete document_delete = 4;
    DocumentRemove document_remove = 6;
  }
`);
