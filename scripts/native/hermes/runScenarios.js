// Prints `{ [name]: { result } | { error } }` as JSON.
import './deviceBuiltIns';
import * as documentScenarios from './documentScenarios';
import * as libraryScenarios from './libraryScenarios';
import * as priceListScenarios from './priceListScenarios';
import * as pricingScenarios from './pricingScenarios';

const SCENARIOS = {
  ...pricingScenarios,
  ...priceListScenarios,
  ...documentScenarios,
  ...libraryScenarios,
};

async function runScenarios() {
  const outcomes = {};
  for (const [name, runScenario] of Object.entries(SCENARIOS)) {
    try {
      outcomes[name] = { result: await runScenario() };
    } catch (error) {
      outcomes[name] = { error: error.stack };
    }
  }
  console.log(JSON.stringify(outcomes));
}

runScenarios();
