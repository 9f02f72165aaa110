import axios from 'axios';
import { type ReactNode, useEffect, useState } from 'react';
import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { scenarioDefinitions, type ScenarioName, scenarioNames } from '../../scenarios';

const SCENARIOS_URL = `${process.env.EXPO_PUBLIC_CONTROL_URL}/scenarios`;

export function ScenarioPanel(): ReactNode {
  const [activeNames, setActiveNames] = useState<ScenarioName[]>([]);
  useEffect(() => void axios.get<ScenarioName[]>(SCENARIOS_URL).then(({ data }) => setActiveNames(data)), []);

  async function setScenario(name: ScenarioName, isActive: boolean): Promise<void> {
    setActiveNames((await axios.post<ScenarioName[]>(SCENARIOS_URL, { name, isActive })).data);
  }

  return (
    <>
      <SectionTitle>In the field</SectionTitle>
      <ListCard>
        {scenarioNames.map((name) => (
          <ToggleRow
            key={name}
            title={scenarioDefinitions[name].label}
            isOn={activeNames.includes(name)}
            onChange={(isActive) => void setScenario(name, isActive)}
          />
        ))}
      </ListCard>
    </>
  );
}
