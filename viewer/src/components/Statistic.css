.statistic {
  white-space: nowrap;
}

.statistic-unit {
  margin-left: 3px;
  line-height: 1;
}
