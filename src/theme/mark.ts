export { createMarkSvg } from '../../domain/brand/mark';
