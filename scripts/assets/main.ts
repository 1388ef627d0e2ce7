import { writeImages } from './writeImages';
import { writeSounds } from './writeSounds';

writeSounds();
writeImages();
