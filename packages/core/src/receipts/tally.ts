/** Adds up the evidence for each of a field's possible values. */
export class Tally<Value> {
  private readonly weights = new Map<Value, number>();

  add(value: Value, weight: number) {
    this.weights.set(value, (this.weights.get(value) ?? 0) + weight);
  }

  /** Best first. Unless `breakTie` says otherwise, the first seen wins a tie. */
  ranked(breakTie: (a: Value, b: Value) => number = () => 0) {
    return Array.from(this.weights, ([value, weight]) => ({ value, weight })).sort(
      (a, b) => b.weight - a.weight || breakTie(a.value, b.value),
    );
  }
}
