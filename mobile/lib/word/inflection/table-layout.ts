import {
  compareFeatures,
  describeFeature,
  describeFeatures,
  formatTag,
  type FeatureName,
  type Features,
  type InflectedForm,
  type Language,
} from "@chiosa/grammar";

/** The forms that share `features`. */
export type FormGroup = { features: Features; forms: InflectedForm[] };

export type InflectionTable = {
  caption: Features;
  columns: Features[];
  /** A cell lists its variant forms. It is empty where the word has no such form. */
  rows: { features: Features; cells: InflectedForm[][] }[];
};

/** Groups `forms` by the features in `names`, in the order of a school grammar. */
function groupForms(forms: InflectedForm[], names: FeatureName[]): FormGroup[] {
  const groups = new Map<string, FormGroup>();
  for (const form of forms) {
    const features: Features = Object.fromEntries(names.map((name) => [name, form.features[name]]));
    const tag = formatTag(features);
    const group = groups.get(tag) ?? { features, forms: [] };
    group.forms.push(form);
    groups.set(tag, group);
  }
  return [...groups.values()].sort((first, second) =>
    compareFeatures(first.features, second.features, names),
  );
}

function hasFeature(forms: InflectedForm[], name: FeatureName): boolean {
  return forms.some((form) => form.features[name] !== undefined);
}

/** The moods of a verb, or the degrees of an adjective. A noun has one section. */
export function listSections(forms: InflectedForm[]): FormGroup[] {
  return groupForms(forms, hasFeature(forms, "case") ? ["mood", "degree"] : ["mood"]);
}

/** The tenses of a finite mood, or the participles. Any other section has one subsection. */
export function listSubsections({ forms }: FormGroup): FormGroup[] {
  if (hasFeature(forms, "case")) return groupForms(forms, ["tense", "voice"]);
  return groupForms(forms, hasFeature(forms, "person") ? ["tense"] : []);
}

type Axes = { tables: FeatureName[]; rows: FeatureName[]; columns: FeatureName[] };

function chooseAxes(forms: InflectedForm[]): Axes {
  if (hasFeature(forms, "case")) {
    return groupForms(forms, ["gender"]).length > 1
      ? { tables: ["number"], rows: ["case"], columns: ["gender"] }
      : { tables: [], rows: ["case"], columns: ["number"] };
  }
  return hasFeature(forms, "person")
    ? { tables: [], rows: ["number", "person"], columns: ["voice"] }
    : { tables: [], rows: ["tense", "degree"], columns: ["voice"] };
}

export function layOutTables({ forms }: FormGroup): InflectionTable[] {
  const axes = chooseAxes(forms);
  return groupForms(forms, axes.tables).map((table) => {
    const columns = groupForms(table.forms, axes.columns);
    return {
      caption: table.features,
      columns: columns.map((column) => column.features),
      rows: groupForms(table.forms, axes.rows).map((row) => ({
        features: row.features,
        cells: columns.map((column) => row.forms.filter((form) => column.forms.includes(form))),
      })),
    };
  });
}

/** Unlike a spoken parse, a heading names the positive degree. */
export function describeHeading(language: Language, features: Features): string {
  return (
    describeFeatures(language, features) || (describeFeature(language, features, "degree") ?? "")
  );
}
