export interface SampleSpecies {
  name: string;
  typicalLengthCm: number;
  typicalWeightKg: number;
  techniques: string[];
  appearance: {
    /** Half the body's height, in the illustration's units. */
    bodyRadius: number;
    backColor: string;
    flankColor: string;
    finColor: string;
    pattern: 'stripe' | 'bars' | 'lightSpots' | 'darkSpots';
  };
}

export const SAMPLE_SPECIES: SampleSpecies[] = [
  {
    name: 'Largemouth Bass',
    typicalLengthCm: 42,
    typicalWeightKg: 1.2,
    techniques: ['Spinnerbait', 'Soft plastic', 'Topwater'],
    appearance: {
      bodyRadius: 150,
      backColor: '#27401F',
      flankColor: '#93AE58',
      finColor: '#5E7A3C',
      pattern: 'stripe',
    },
  },
  {
    name: 'Smallmouth Bass',
    typicalLengthCm: 38,
    typicalWeightKg: 0.9,
    techniques: ['Drop shot', 'Tube jig', 'Jerkbait'],
    appearance: {
      bodyRadius: 142,
      backColor: '#47331A',
      flankColor: '#C29A4E',
      finColor: '#8A6732',
      pattern: 'bars',
    },
  },
  {
    name: 'Northern Pike',
    typicalLengthCm: 70,
    typicalWeightKg: 2.3,
    techniques: ['Spoon', 'Spinnerbait'],
    appearance: {
      bodyRadius: 88,
      backColor: '#1D3A2A',
      flankColor: '#5E8E58',
      finColor: '#A5683A',
      pattern: 'lightSpots',
    },
  },
  {
    name: 'Yellow Perch',
    typicalLengthCm: 25,
    typicalWeightKg: 0.22,
    techniques: ['Live bait', 'Jig'],
    appearance: {
      bodyRadius: 138,
      backColor: '#42501E',
      flankColor: '#E8C24A',
      finColor: '#E2702F',
      pattern: 'bars',
    },
  },
  {
    name: 'Brown Trout',
    typicalLengthCm: 39,
    typicalWeightKg: 0.7,
    techniques: ['Fly', 'Spinner'],
    appearance: {
      bodyRadius: 112,
      backColor: '#54401F',
      flankColor: '#E0B062',
      finColor: '#A9803F',
      pattern: 'darkSpots',
    },
  },
];
