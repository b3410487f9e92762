import { defineConfig } from '@playwright/test';
import { previewConfig } from '../previewConfig';

export default defineConfig({ ...previewConfig, outputDir: '../../build/screenshot-results' });
