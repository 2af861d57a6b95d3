import { buildBundle } from '../../../dev/preview/withPreview';

export default () => buildBundle(`${process.env.PREVIEW_ORIGIN}/minified`);
