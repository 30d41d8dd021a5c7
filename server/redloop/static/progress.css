.phase-cards {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.phase-cards .card {
  flex: 1 1 160px;
  gap: 4px;
  padding: 16px;
}
.phase-cards .phase-ring {
  width: 42px;
  height: 42px;
}
.sheet-summary {
  align-items: baseline;
  white-space: nowrap;
}
.sheet-summary > :not(:last-child) {
  overflow: hidden;
  text-overflow: ellipsis;
}
.plan-badge {
  position: absolute;
  right: 10px;
  bottom: 10px;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 40px;
  padding: 0 12px;
  border-radius: 10px;
  background: #14181f;
  color: #ffffff;
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
  outline-color: #14181f;
}
.plan-badge .icon {
  width: 16px;
  height: 16px;
}
.enlarged-plan {
  max-height: calc(100vh - 80px);
}
.enlarged-plan .plan {
  width: 2048px;
}

@media (max-width: 480px) {
  .phase-cards .card {
    flex-basis: 130px;
    min-width: 0;
    padding: 12px;
  }
  .phase-cards .label {
    letter-spacing: 0;
    white-space: nowrap;
  }
  .phase-cards .phase-ring {
    width: 26px;
    height: 26px;
  }
}
