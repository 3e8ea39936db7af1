import { VISIT_CLASSES } from '../../../domain/outlets/outlets.js';
import { outletUpload } from '../outlets.js';
import * as cell from '../reader/cells.js';

export default outletUpload({
  label: 'Doctors',
  types: ['doctor'],
  nouns: ['doctor', 'doctors', 'dr', 'listed doctor', 'listed dr', 'physician'],
  own: {
    speciality: {
      label: 'Speciality',
      names: ['speciality, specialty, specialisation, specialization, spec'],
      cell: cell.text,
      telling: true,
      help: 'Takes the spelling in use if only case, accents or punctuation differ.',
    },
    visitClass: {
      label: 'Class',
      names: [
        'visit class, class, doctor class, dr class',
        'category, doctor category, dr category',
        'grade, classification',
      ],
      cell: cell.choice(
        VISIT_CLASSES.map(one => [one, `${one}, Class ${one}, ${one} class`]),
      ),
      help: 'A, B or C.',
    },
  },
});
