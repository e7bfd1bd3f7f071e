export { derivedId } from '@carb-diary/core/records/derived-id';
