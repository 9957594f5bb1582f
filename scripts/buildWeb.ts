import {exportApp} from 'scripts/expo';

exportApp(['web'], 'dist/web');
