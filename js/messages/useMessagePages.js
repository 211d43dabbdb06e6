import {createPagedQuery} from '../api/pagedQuery';

export const useMessagePages = createPagedQuery('listMessages');
