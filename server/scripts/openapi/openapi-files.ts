import { backendDocument } from './backend-document';
import { housingDocument } from './housing-document';

const directoryUrl = new URL('../../../docs/openapi/', import.meta.url);

export const OPENAPI_FILES = [
  { url: new URL('backend.json', directoryUrl), document: backendDocument },
  { url: new URL('housing.json', directoryUrl), document: housingDocument },
];
